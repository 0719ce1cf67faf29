/** Reports each message that a page sends on Firestore's `Listen` or `Write` stream. */
export function onFirestoreMessage(page, stream, listener) {
  page.on('request', request => {
    if (request.url().includes(`Firestore/${stream}/`)) {
      for (const [name, value] of new URLSearchParams(request.postData() ?? '')) {
        if (name.endsWith('__data__')) {
          listener(JSON.parse(value));
        }
      }
    }
  });
}
