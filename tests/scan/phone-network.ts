/**
 * React Native's own FormData, which the preset leaves out, and a stand-in for its XMLHttpRequest that answers with
 * the sample solution. axios looks for both as it loads, so import this first.
 */
import { SAMPLE } from '../support/solve-stand-in';

/** Each request, with its form's parts by name, as React Native would hand them to the system. */
export const uploads = [];

globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

globalThis.XMLHttpRequest = class {
  headers = {};
  upload = { addEventListener() {} };
  onloadend = null;
  open(method, url) {
    this.target = `${method} ${url}`;
  }
  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = value;
  }
  send(form) {
    const parts = Object.fromEntries(form.getParts().map((part) => [part.fieldName, part]));
    uploads.push({ target: this.target, timeout: this.timeout, type: this.headers['content-type'], ...parts });
    Object.assign(this, { status: 200, responseText: JSON.stringify(SAMPLE) });
    this.onloadend();
  }
};
