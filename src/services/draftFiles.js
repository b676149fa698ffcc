/** The files attached to local drafts. Paths are never stored, because iOS moves the app's directory in an update. */
export const createDraftFiles = ({fileSystem}) => {
  const getDirectory = draftId => `${fileSystem.draftDirectory}/${draftId}`;
  const getPath = (draftId, key) => `${getDirectory(draftId)}/${key}`;
  return {
    getPath,
    storeFile: (sourcePath, draftId, key) =>
      fileSystem.keepDraftFile(sourcePath, getPath(draftId, key)),
    // A file that cannot be deleted now is deleted at sign-out.
    removeFile: (draftId, key) =>
      fileSystem.remove(getPath(draftId, key)).catch(() => {}),
    removeDirectory: draftId =>
      fileSystem.remove(getDirectory(draftId)).catch(() => {}),
  };
};
