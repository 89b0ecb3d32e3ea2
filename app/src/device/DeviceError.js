/** A failure that the caller tells apart by `code` and puts in its own words. */
export default class DeviceError extends Error {
  constructor(code, cause) {
    super(`The device answered "${code}".`, { cause });
    this.code = code;
  }
}
