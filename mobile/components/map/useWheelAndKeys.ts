import type { Ref } from 'react';
import type { View } from 'react-native';
import type { Camera } from './camera';

export type MoveCamera = (change: (camera: Camera) => Camera) => void;

/** Phones send a view neither wheel nor key events. */
export const useWheelAndKeys = (_move: MoveCamera | undefined): Ref<View> => null;
