import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useSelector} from 'react-redux';
import {inboxList} from '../api/mailApi';
import {ROUTES} from '../config/routes';
import {useBox} from '../hooks/useBox';
import {usePagedList} from '../hooks/usePagedList';
import {selectIsModuleEnabled} from '../redux/serverProfileSlice';
import ApprovalBoxScreen from '../screens/main/approval/ApprovalBoxScreen';
import BoardListScreen from '../screens/main/board/BoardListScreen';
import CalendarScreen from '../screens/main/calendar/CalendarScreen';
import ContactsScreen from '../screens/main/contacts/ContactsScreen';
import InboxScreen from '../screens/main/mail/InboxScreen';
import {createModuleLayout} from './createModuleLayout';
import HomeTabBar from './HomeTabBar';
import {useOpenRequests} from './useOpenRequests';

const Tab = createBottomTabNavigator();

const TABS = [
  {
    moduleKey: 'approval',
    name: ROUTES.approvalTab,
    component: ApprovalBoxScreen,
  },
  {moduleKey: 'mail', name: ROUTES.mailTab, component: InboxScreen},
  {moduleKey: 'calendar', name: ROUTES.calendarTab, component: CalendarScreen},
  {moduleKey: 'board', name: ROUTES.boardTab, component: BoardListScreen},
  {moduleKey: 'contacts', name: ROUTES.contactsTab, component: ContactsScreen},
];

const renderTabBar = barProps => <HomeTabBar {...barProps} />;

const useBadgeCounts = () => {
  const hasApproval = useSelector(state =>
    selectIsModuleEnabled(state, 'approval'),
  );
  const hasMail = useSelector(state => selectIsModuleEnabled(state, 'mail'));
  const pendingBox = useBox('pending', {skip: !hasApproval});
  const inbox = usePagedList(inboxList, undefined, {skip: !hasMail});
  return {
    approval: hasApproval ? pendingBox.list?.totalCount : 0,
    mail: hasMail ? inbox.list?.unreadCount : 0,
  };
};

const HomeTabNavigator = () => {
  const badgeCounts = useBadgeCounts();
  useOpenRequests();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TABS.map(({moduleKey, ...screenProps}) => (
        <Tab.Screen
          key={moduleKey}
          {...screenProps}
          layout={createModuleLayout(moduleKey, {isTab: true})}
          options={{moduleKey, tabBarBadge: badgeCounts[moduleKey]}}
        />
      ))}
    </Tab.Navigator>
  );
};

export default HomeTabNavigator;
