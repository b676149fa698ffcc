import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {MODULE_ICONS} from '../config/modules';
import {selectIsModuleEnabled} from '../redux/serverProfileSlice';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import ScrollContent from './ScrollContent';
import StatePanel from './StatePanel';
import TabHeader from './TabHeader';

/** Mounts a module's screen only while its flag is on, so that a disabled module makes no request. */
const ModuleGate = ({moduleKey, isTab, children}) => {
  const {t} = useTranslation();
  const isEnabled = useSelector(state =>
    selectIsModuleEnabled(state, moduleKey),
  );
  if (isEnabled) {
    return children;
  }
  const name = t(`common.modules.${moduleKey}`);
  return (
    <Screen>
      {isTab ? (
        <TabHeader moduleKey={moduleKey} />
      ) : (
        <ScreenHeader title={name} />
      )}
      <ScrollContent>
        <StatePanel
          icon={`${MODULE_ICONS[moduleKey]}-outline`}
          title={t('common.moduleDisabled.title')}
          message={t('common.moduleDisabled.message', {name})}
        />
      </ScrollContent>
    </Screen>
  );
};

export default ModuleGate;
