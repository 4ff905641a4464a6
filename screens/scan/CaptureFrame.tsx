import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Rect } from '../../services/device';

const CORNERS = [
  'left-0 top-0 rounded-tl-large border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-large border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-large border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-large border-b-4 border-r-4',
];

interface CaptureFrameProps {
  /** Receives the frame's position in its parent. */
  onLayout(frame: Rect): void;
  /** Placed at the bottom of the frame. */
  children?: ReactNode;
}

/** Marks the part of the preview that a photo is cropped to. */
export function CaptureFrame({ onLayout, children }: CaptureFrameProps) {
  return (
    <View
      onLayout={event => onLayout(event.nativeEvent.layout)}
      className="mx-9 flex-1 items-center justify-end"
    >
      {CORNERS.map(corner => (
        <View
          key={corner}
          className={clsx('absolute h-10 w-10 border-on-highlight', corner)}
        />
      ))}
      {children}
    </View>
  );
}
