import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {ROUTES} from '../config/routes';
import {selectIsInUse} from '../redux/lockSlice';
import {
  openRequestHandled,
  selectOpenRequest,
} from '../redux/notificationSlice';

const TARGETS = {
  approval: {routeName: ROUTES.documentDetail, parameterName: 'documentId'},
  mail: {routeName: ROUTES.mailMessage, parameterName: 'messageId'},
};

/** Opens what a link or a notice asked for, once, after the unlock. */
export const useOpenRequests = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const request = useSelector(state =>
    selectIsInUse(state) ? selectOpenRequest(state) : null,
  );

  useEffect(() => {
    if (!request) {
      return;
    }
    dispatch(openRequestHandled());
    const {routeName, parameterName} = TARGETS[request.type];
    const currentRoute = navigation.getState().routes.at(-1);
    if (
      currentRoute.name !== routeName ||
      currentRoute.params[parameterName] !== request.id
    ) {
      navigation.dispatch(
        StackActions.push(routeName, {[parameterName]: request.id}),
      );
    }
  }, [request, dispatch, navigation]);
};
