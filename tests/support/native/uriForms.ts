import axios from 'axios';
import { files } from 'expo-file-system';

const BOUNDARY = 'stand-in-boundary';

/** Does for the file's tests what a phone's network stack does: reads `{ uri }` parts into a multipart body. */
export function sendFilesByUri() {
  class PhoneForm {
    chunks = [];
    append(name, value) {
      const file = value.uri ? `; filename="${value.name}"\r\nContent-Type: ${value.type}` : '';
      const head = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${file}\r\n\r\n`;
      this.chunks.push(head, value.uri ? files.get(value.uri) : value, '\r\n');
    }
  }
  function encode(data, headers) {
    if (!(data instanceof PhoneForm)) return data;
    headers.setContentType(`multipart/form-data; boundary=${BOUNDARY}`);
    return Buffer.concat([...data.chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
  }
  beforeAll(() => {
    globalThis.FormData = PhoneForm;
    axios.defaults.transformRequest = [encode, ...axios.defaults.transformRequest];
  });
}
