const fs = require('node:fs');
const path = require('node:path');
const fixtures = require('../fixtures/attachments.json');

const FILE_DIRECTORY = path.join(__dirname, '../fixtures/files');

const readFixtureFile = name =>
  fs.readFileSync(path.join(FILE_DIRECTORY, name));

/**
 * An attachment is readable by its `uploaderId`, by the readers of a document
 * that holds it, and by every member when `isShared` is true.
 */
const loadAttachments = () =>
  new Map(
    fixtures.map(({file, ...attachment}) => [
      attachment.id,
      {...attachment, bytes: readFixtureFile(file)},
    ]),
  );

/** Stores a copy of attachment `sourceId` with `overrides`, which hold its id and its readers. */
const copyAttachment = ({attachments}, sourceId, overrides) => {
  const {name, mimeType, bytes} = attachments.get(sourceId);
  const copy = {name, mimeType, bytes, ...overrides};
  attachments.set(copy.id, copy);
  return copy;
};

const presentAttachment = ({id, name, mimeType, bytes}) => ({
  id,
  name,
  mimeType,
  sizeBytes: bytes.length,
});

const getAttachmentLimits = ({settings}) =>
  settings.limits ?? {
    maxAttachmentCount: 10,
    maxAttachmentBytes: 20 * 1024 * 1024,
  };

module.exports = {
  copyAttachment,
  getAttachmentLimits,
  loadAttachments,
  presentAttachment,
  readFixtureFile,
};
