import {useEffect, useRef, useState} from 'react';
import {useStore} from 'react-redux';
import {ApiError} from '../api/ApiError';
import {downloadAttachment} from '../api/attachmentsApi';
import {selectIsInUse} from '../redux/lockSlice';
import {useAsyncTask} from './useAsyncTask';
import {useServices} from './useServices';

/** Downloads `attachment` with progress, then opens it in the system's viewer. */
export const useAttachmentDownload = attachment => {
  const services = useServices();
  const store = useStore();
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const task = useAsyncTask(async () => {
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setPercent(0);
    const path = await downloadAttachment(services, attachment, {
      signal,
      onProgress: ({loadedBytes}) =>
        setPercent(
          Math.min(
            100,
            Math.floor((100 * loadedBytes) / Math.max(attachment.sizeBytes, 1)),
          ),
        ),
    });
    // The viewer would open above the lock.
    if (!signal.aborted && selectIsInUse(store.getState())) {
      await services.platform.fileSystem
        .openFile(path, attachment.mimeType)
        .catch(() => {
          throw new ApiError('no_viewer');
        });
    }
  });

  return {...task, percent, cancel: () => controllerRef.current.abort()};
};
