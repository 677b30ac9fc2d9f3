import { StackActions, type NavigationAction } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';

type RouteTarget = { name: string; params?: object };

// These params select a part of a screen. The others identify its subject.
const NO_SELECTION = { commentId: undefined, period: undefined };

function hasSameSubject(params?: object, otherParams?: object): boolean {
  return isEqual({ ...params, ...NO_SELECTION }, { ...otherParams, ...NO_SELECTION });
}

/**
 * Returns a push when `action` would give the focused screen another subject. NAVIGATE reuses that
 * screen, which would move its draft to another post or shop and drop it from the history.
 */
export function resolveLinkAction(
  action: NavigationAction,
  focusedRoute: RouteTarget | undefined,
): NavigationAction {
  if (action.type !== 'NAVIGATE' || focusedRoute?.name === 'Tabs') return action;
  const { name, params } = action.payload as RouteTarget;
  const replacesSubject =
    focusedRoute?.name === name && !hasSameSubject(focusedRoute.params, params);
  return replacesSubject ? StackActions.push(name, params) : action;
}
