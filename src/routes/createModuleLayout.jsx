import ModuleGate from '../components/ModuleGate';

/** A navigator `layout` that shows a screen only while its module is enabled. */
export const createModuleLayout =
  (moduleKey, {isTab} = {}) =>
  ({children}) => (
    <ModuleGate moduleKey={moduleKey} isTab={isTab}>
      {children}
    </ModuleGate>
  );
