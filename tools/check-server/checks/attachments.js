const {createHash} = require('node:crypto');
const {assertBody, assertEqual} = require('../Violation');

const FILE_NAME = '출장보고서(최종) 100%.pdf';
// Every byte value, so that any conversion to text changes the file.
const FILE_BYTES = Buffer.concat([
  Buffer.from('%PDF-1.4\r\n'),
  Buffer.from(Array.from({length: 256}, (_, value) => value)),
]);

const describeBytes = bytes =>
  `${bytes.length} bytes with SHA-256 ${createHash('sha256').update(bytes).digest('hex')}`;

const checkDownload = ({api, report}, session, {id}) =>
  report.checkRule('attachment-bytes', async () => {
    const response = await api.callOperation('downloadAttachment', {
      session,
      parameters: {id},
    });
    assertEqual(response, 'the file', {
      expected: describeBytes(FILE_BYTES),
      actual: describeBytes(response.bytes),
    });
  });

/** Resolves to the attachment, or to undefined when the upload is refused. */
const checkUpload = async ({api, report, drafter}) => {
  const form = new FormData();
  form.set('name', FILE_NAME);
  form.set(
    'file',
    new Blob([FILE_BYTES], {type: 'application/pdf'}),
    'upload.pdf',
  );
  const response = await report.checkRule('attachment-name', () =>
    api.callOperation('uploadAttachment', {session: drafter, body: form}),
  );
  if (response) {
    await report.checkRule('attachment-name', () =>
      assertBody(response, {name: FILE_NAME}),
    );
    await report.checkRule('attachment-bytes', () =>
      assertBody(response, {sizeBytes: FILE_BYTES.length}),
    );
  }
  return response?.body;
};

module.exports = {checkDownload, checkUpload};
