export const WHAT_I_SAW =
  'The bartender served two teenagers without asking for ID.';

/** From Home, fills the violation form for a typed place. */
export async function writeComplaint(app, description = WHAT_I_SAW) {
  const { t } = app;
  await app.press(t('common.titles.complaint'));
  await app.press(t('complaint.place.type'));
  await app.type(t('complaint.place.name'), 'Corner Tap');
  await app.type(t('common.address'), '100 Congress Ave, Austin, TX 78701');
  await app.press(t('terms.categories.minor_served'));
  await app.type(t('common.description'), description);
}

/** All that the device has saved, as `text`, and the names of its saved `photos`. */
export async function savedOn(app) {
  const text = JSON.stringify(await app.storage());
  if (app.phone) return { photos: app.phone.documentFiles(), text };
  return { photos: await app.page.evaluate(keysInIndexedDb), text };
}

/** Runs in the page. */
async function keysInIndexedDb() {
  const resultOf = (request) =>
    new Promise((resolve) => {
      request.onsuccess = () => resolve(request.result);
    });
  const keys = [];
  for (const { name } of await globalThis.indexedDB.databases()) {
    const db = await resultOf(globalThis.indexedDB.open(name));
    for (const store of Array.from(db.objectStoreNames)) {
      const records = db.transaction(store).objectStore(store);
      keys.push(await resultOf(records.getAllKeys()));
    }
    db.close();
  }
  return keys.flat();
}
