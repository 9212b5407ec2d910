import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { NEAR_MISS } from '@/features/drum/zones';

import { wait } from './app';
import { PREPARATION_MS } from '../fakes/scheduler';

const TOUCHES_DOWN = 1;

export const button = (name) => screen.getByRole('button', { name });

function gestureAround(element, handlerName) {
  const gestures = element.props.gesture?.toGestureArray() ?? [];
  return (
    gestures.find((gesture) => gesture.handlerName === handlerName) ??
    gestureAround(element.parent, handlerName)
  );
}

/** Drags a finger from an element. `end` holds the fields of the last event, such as `x`. */
export function drag(element, end) {
  const start = { ...end, translationX: 0 };
  const events = [
    { ...start, state: State.BEGAN },
    { ...start, state: State.ACTIVE },
    end,
    { ...end, state: State.END },
  ];
  act(() => fireGestureHandler(gestureAround(element, 'PanGestureHandler'), events));
}

/** Sends state changes to the tap gesture around an element, as the native side does. */
function moveGesture(element, ...states) {
  const { handlerTag } = gestureAround(element, 'TapGestureHandler').handlers;
  act(() =>
    states.slice(1).forEach((state, index) => {
      const event = { handlerTag, state, oldState: states[index] };
      DeviceEventEmitter.emit('onGestureHandlerStateChange', event);
    }),
  );
}

export const fingerDown = (element) => moveGesture(element, State.UNDETERMINED, State.BEGAN);
export const fingerUp = (element) => moveGesture(element, State.BEGAN, State.ACTIVE, State.END);

export function tap(element, times = 1) {
  const states = [State.UNDETERMINED, State.BEGAN, State.ACTIVE, State.END];
  moveGesture(element, ...Array(times).fill(states).flat());
}

/** Taps a control, and waits as long as the fake scheduler takes to start. */
export async function press(name, role = 'button') {
  tap(screen.getByRole(role, { name }));
  await wait(PREPARATION_MS);
}

export const choose = (name) => press(name, 'radio');
export const openTab = (name) => press(name, 'tab');

export async function type(fieldName, text) {
  fireEvent.changeText(screen.getByLabelText(fieldName), text);
  await wait(0);
}

export function perform(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

export const slider = (name) => screen.getByRole('adjustable', { name });

export function touchesDown(gestureId, changedTouches, eventType = TOUCHES_DOWN) {
  const { handlerTag } = getByGestureTestId(gestureId);
  const event = { handlerTag, eventType, state: State.BEGAN, changedTouches };
  act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
}

export const CENTRE = 0;
export const EDGE = 0.92;

/** A point on the drum, at a share of its radius from the centre. */
export function drumPoint(share) {
  const radius = StyleSheet.flatten(screen.getByTestId('drum').props.style).width / 2;
  return { x: NEAR_MISS + radius * (1 + share), y: NEAR_MISS + radius };
}

/** Puts fingers down on the drum together. */
export const strike = (...shares) => touchesDown('drum', shares.map(drumPoint));

export async function resize(element, width, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
  await wait(0);
}
