export default {
  causes: {
    canvas_blocked:
      'This browser’s privacy settings keep it from resizing photos. Choose a JPEG of up to {{megabytes}} MB, or allow this site to use canvas image data and try again.',
    denied:
      'The camera is off for this app. Allow it in your phone’s settings, or choose a photo instead.',
    needs_jpeg:
      'This browser cannot prepare that HEIC photo. Save it as a JPEG, or take a screenshot of it, and choose that.',
    no_camera: 'No camera is available. Choose a photo instead.',
    no_space: 'This device has no room. Free some storage, then try again.',
    too_many: 'There is room for {{max}} photos. Remove one to add another.',
    unusable:
      '{{file}} could not be read as a photo, and may be damaged. Try another.',
    video:
      'A video cannot be attached. Keep it, and mention it in your report.',
  },
  choose: 'Choose photo',
  damaged: 'Photo {{number}} is damaged or cut short. Remove it.',
  deletedAtLaunch:
    'The phone closed the app while the camera was open, so that photo was deleted.',
  hint: 'Up to {{max}}. Location and camera details are removed from each.',
  leftOut_one: '1 photo was not added',
  leftOut_other: '{{count}} photos were not added',
  noPreview: 'No preview',
  numbered: 'Photo {{number}}',
  openSettings: 'Open settings',
  remove: 'Remove photo {{number}}',
  reopened: {
    with: 'The app was closed while you were adding a photo. Your report is back, with that photo.',
    without:
      'The app was closed while you were adding a photo. Your report is back, but add that photo again.',
  },
  take: 'Take photo',
  theFile: 'The file',
  tooManyPixels: 'A photo cannot be over {{max}} megapixels.',
  wrongType: 'Each photo must be a JPEG or HEIC image.',
};
