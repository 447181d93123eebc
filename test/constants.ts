export const SIGNATURE_BASE64 = Buffer.from('signature pixels').toString('base64');

/** The local date on which the fake clock starts. */
export const TODAY = '2027-01-10';
