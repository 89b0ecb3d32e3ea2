// What whoever builds the phone app sets in the environment. See docs/phones.md.
const settings = {
  ANDROID_MAPS_KEY: process.env.ANDROID_MAPS_KEY ?? '',
  API_URL: process.env.API_URL ?? '',
};

function checkForRelease() {
  if (!/^https:\/\/[^\s/?#]+[^\s?#]*$/.test(settings.API_URL)) {
    throw new Error(
      "A release build needs the server's https address in API_URL, like https://reports.example.gov.",
    );
  }
}

/** A Babel plugin that writes each setting in place of `process.env.NAME`. */
const inlineSettings = ({ types }) => ({
  visitor: {
    MemberExpression(path) {
      const name = path.node.property.name;
      if (
        Object.hasOwn(settings, name) &&
        path.matchesPattern(`process.env.${name}`)
      ) {
        path.replaceWith(types.stringLiteral(settings[name]));
      }
    },
  },
});

module.exports = { checkForRelease, inlineSettings, settings };
