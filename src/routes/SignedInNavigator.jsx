import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ROUTES} from '../config/routes';
import {usePushMessages} from '../hooks/usePushMessages';
import DocumentDetailScreen from '../screens/main/approval/DocumentDetailScreen';
import AssistantScreen from '../screens/main/assistant/AssistantScreen';
import PostListScreen from '../screens/main/board/PostListScreen';
import PostScreen from '../screens/main/board/PostScreen';
import EventFormScreen from '../screens/main/calendar/EventFormScreen';
import ApprovalLinePickerScreen from '../screens/main/draft/ApprovalLinePickerScreen';
import DraftFormScreen from '../screens/main/draft/DraftFormScreen';
import TemplateListScreen from '../screens/main/draft/TemplateListScreen';
import FullScreenBodyScreen from '../screens/main/FullScreenBodyScreen';
import MailMessageScreen from '../screens/main/mail/MailMessageScreen';
import ChangePinScreen from '../screens/main/settings/ChangePinScreen';
import SettingsScreen from '../screens/main/settings/SettingsScreen';
import {createModuleLayout} from './createModuleLayout';
import HomeTabNavigator from './HomeTabNavigator';
import {useStackOptions} from './useStackOptions';

const Stack = createNativeStackNavigator();

const SignedInNavigator = () => {
  usePushMessages();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name={ROUTES.home} component={HomeTabNavigator} />
      <Stack.Group screenLayout={createModuleLayout('approval')}>
        <Stack.Screen
          name={ROUTES.documentDetail}
          component={DocumentDetailScreen}
        />
        <Stack.Screen
          name={ROUTES.templateList}
          component={TemplateListScreen}
        />
        <Stack.Screen name={ROUTES.draftForm} component={DraftFormScreen} />
        <Stack.Screen
          name={ROUTES.approvalLinePicker}
          component={ApprovalLinePickerScreen}
        />
      </Stack.Group>
      <Stack.Screen
        name={ROUTES.assistant}
        component={AssistantScreen}
        layout={createModuleLayout('ai')}
      />
      <Stack.Screen
        name={ROUTES.mailMessage}
        component={MailMessageScreen}
        layout={createModuleLayout('mail')}
      />
      <Stack.Screen
        name={ROUTES.eventForm}
        component={EventFormScreen}
        layout={createModuleLayout('calendar')}
      />
      <Stack.Group screenLayout={createModuleLayout('board')}>
        <Stack.Screen name={ROUTES.postList} component={PostListScreen} />
        <Stack.Screen name={ROUTES.post} component={PostScreen} />
      </Stack.Group>
      <Stack.Screen
        name={ROUTES.fullScreenBody}
        component={FullScreenBodyScreen}
      />
      <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
      <Stack.Screen name={ROUTES.changePin} component={ChangePinScreen} />
    </Stack.Navigator>
  );
};

export default SignedInNavigator;
