/** A file shipped beside the page. `fetch` cannot read `file:` addresses; XMLHttpRequest can. */
export function readAsset(path: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', path);
    request.responseType = 'arraybuffer';
    request.onloadend = () => {
      const body = request.response as ArrayBuffer | null;
      if (body?.byteLength && request.status < 300) resolve(new Uint8Array(body));
      else reject(new Error(`The app's file ${path} is missing`));
    };
    request.send();
  });
}
