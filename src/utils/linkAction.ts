import { StackActions, type NavigationAction } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';

type RouteTarget = { name: string; params?: object };

/**
 * Returns a push when `action` would give the focused screen other params. NAVIGATE reuses that
 * screen, which would move its draft to another post or shop and drop it from the history.
 */
export function resolveLinkAction(
  action: NavigationAction,
  focusedRoute: RouteTarget | undefined,
): NavigationAction {
  if (action.type !== 'NAVIGATE' || focusedRoute?.name === 'Tabs') return action;
  const { name, params } = action.payload as RouteTarget;
  const replacesParams = focusedRoute?.name === name && !isEqual(focusedRoute.params, params);
  return replacesParams ? StackActions.push(name, params) : action;
}
