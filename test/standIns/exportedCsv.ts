import Papa from 'papaparse';

export const csvRows = (text: string) =>
  Papa.parse(text, { header: true, dynamicTyping: column => column !== 'Label' }).data;

export async function exportedCsv(app, onProgress = () => {}) {
  const exporting = app.actions.exportCsv(onProgress);
  await app.pass(0, 0.1);
  const report = await exporting;
  const [name, text, type] = app.backupFiles.save.mock.lastCall;
  return { report, name, text, type, rows: csvRows(text) };
}
