import {createCodeResolver} from '../../src/utils/serverAddress';
import organizations from '../mock-server/fixtures/organizations.json';

export const resolveOrganizationCode = createCodeResolver(
  Object.fromEntries(
    organizations.map(({code, host}) => [code, `https://${host}`]),
  ),
);
