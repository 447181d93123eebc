import { createFile } from '../support/importFiles';
import { test } from '../support/screenshots';

// A dialog or a message keeps the language that it opened in, so these tests run on an Italian device.
test.use({ locale: 'it-IT' });

test.beforeEach(({ app }) =>
  app.open({
    isDemo: true,
    simulator: { deniedPermissions: ['camera', 'microphone', 'library', 'location'], shareOutcome: 'unknown' },
  })
);

test('customer dialogs', async ({ app, capture }) => {
  await app.pressButton(/Mercato Verde/);
  await app.pressButton('Modifica cliente');
  await app.pressButton('Elimina cliente');
  await capture('italian-customer-delete');
  await app.pressButton('Annulla');
  await app.fillFields({ Indirizzo: 'Via Nuova 3' });
  await app.pressButton('Chiudi');
  await capture('italian-discard');
  await app.pressButton('Continua');
  await app.pressButton('Salva');
  await capture('italian-address-changed');
  await app.pressButton('Controlla');
  await app.pressButton('Usa la mia posizione');
  await capture('italian-location-denied');
});

test('event dialogs', async ({ app, capture }) => {
  await app.pressButton(/Alimentari Centrale/);
  await app.pressButton(/^Eventi/, 'tab');
  await app.pressButton(/Wants the organic range/);
  for (const [label, name] of Object.entries({ Foto: 'camera', Galleria: 'library', Audio: 'microphone' })) {
    await app.pressButton(label);
    await capture(`italian-${name}-denied`);
    await app.pressButton('Non ora');
  }
  await app.pressButton('Rimuovi la registrazione');
  await capture('italian-recording-remove');
  await app.pressButton('Annulla');
  await app.pressButton('Elimina evento');
  await capture('italian-event-delete');
});

test('product dialog and message', async ({ app, capture }) => {
  await app.openTab('Catalogo');
  await app.pressButton(/Extra virgin olive oil 750 ml/);
  await app.pressButton('Modifica prodotto');
  await app.pressButton('Elimina prodotto');
  await capture('italian-product-delete');
  await app.pressButton('Annulla');
  await app.pressButton(/^Scheda tecnica/);
  await app.chooseFiles('Sostituisci', createFile('sheet.pdf', '<html>'));
  await capture('italian-sheet-rejected');
});

test('order dialogs', async ({ app, capture }) => {
  await app.openTab('Ordini');
  await app.pressButton(/Bozza$/);
  await app.pressButton('Altre azioni');
  await app.pressButton('Elimina bozza');
  await capture('italian-draft-delete');
  await app.pressButton('Annulla');
  await app.pressButton('Altre azioni');
  await app.pressButton('Annulla ordine');
  await capture('italian-order-cancel');
  await app.pressButton('Mantieni');
  await app.pressButton('Indietro');
  await app.pressButton(/Firmato$/);
  await app.downloadFile('Condividi');
  await capture('italian-order-sent');
});

test('round dialogs and message', async ({ app, capture }) => {
  await app.openTab('Giri');
  await app.pressButton(/^Bologna centre.*1 su 6/);
  await app.pressButton('Altre azioni');
  await app.pressButton('Elimina giro');
  await capture('italian-round-delete');
  await app.pressButton('Annulla');
  await app.pressButton('Opzioni per Osteria del Mulino');
  await app.pressButton('Togli dal giro');
  await capture('italian-stop-remove');
  await app.pressButton('Annulla');
  await app.pressButton('Salta');
  await capture('italian-stop-skipped');
});

test('backup dialogs', async ({ app, capture }) => {
  await app.openTab('Opzioni');
  await app.pressButton(/^Esporta backup/);
  await app.pressButton('Crea backup');
  const download = await app.downloadFile('Condividi');
  await capture('italian-backup-shared');
  await app.pressButton('Sì, è salvato');
  await app.pressButton('Importa backup');
  await app.chooseFiles('Scegli il file di backup', await download.path());
  await app.pressButton('Sostituisci tutti i dati');
  await capture('italian-backup-replace');
});
