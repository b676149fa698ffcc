import {usePlatform} from './useServices';
import {useToast} from './useToast';

/** Returns `openUrl(url)`, which reports a link that no app opens. */
export const useExternalLink = () => {
  const {linking} = usePlatform();
  const {showError} = useToast();
  return url =>
    linking.openUrl(url).catch(() => showError({code: 'link_failed'}));
};
