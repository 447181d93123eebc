export const STYLESHEET = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; }
body {
  margin: 0; color: #212121; font: 11.5px/16px Roboto, 'Helvetica Neue', Helvetica, Arial, sans-serif;
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none;
}
.page { padding: 48px 48px 0; }
.page + .page { page-break-before: always; }
header, .parties, .continuation, .closing, .amount { display: flex; justify-content: space-between; gap: 12px; }
header { margin-bottom: 28px; }
.logo { display: block; max-width: 240px; max-height: 56px; }
.title { font-size: 26px; line-height: 32px; font-weight: 700; }
.details { margin-top: 8px; white-space: pre-line; }
.reference { flex: none; text-align: right; }
.muted, .label { color: #66666E; }
.continuation { margin-bottom: 16px; }
.card { padding: 12px; border-radius: 12px; background: #F5F5F5; }
.parties { margin-bottom: 24px; }
.parties .card { flex: 1; white-space: pre-line; }
.name { font-size: 14px; line-height: 20px; font-weight: 500; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr, .closing { page-break-inside: avoid; }
th, td { padding: 7px 5px; text-align: left; vertical-align: top; white-space: pre-line; }
th { border-bottom: 1px solid #212121; }
td { border-bottom: 1px solid #E2E2E6; }
.numeric { text-align: right; }
.notes { margin-top: 20px; white-space: pre-wrap; }
.closing { padding-top: 20px; }
.side-notes { flex: 1; padding-left: 5px; white-space: pre-wrap; }
.totals { flex: none; min-width: 300px; }
.amount { line-height: 22px; }
.value { font-weight: 500; white-space: nowrap; }
.total { margin-top: 8px; padding-top: 8px; border-top: 1px solid #E2E2E6; line-height: 26px; }
.total .label { color: inherit; font-size: 15px; font-weight: 700; }
.total .value { font-size: 20px; font-weight: 700; }
.signature { height: 104px; margin: 12px 0 6px; padding: 8px 12px; border-bottom: 1px solid #212121; }
.signature img { width: 276px; height: 87px; object-fit: contain; }
`;
