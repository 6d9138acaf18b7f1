import 'react-native';

/** What react-native-web adds for keyboards and text direction. Android and iOS ignore these. */
declare module 'react-native' {
  interface BrowserKeyEvent {
    key: string;
    shiftKey?: boolean;
    preventDefault(): void;
  }

  interface TargetedEvent {
    relatedTarget?: EventTarget | null;
  }

  interface ViewProps {
    'aria-orientation'?: 'horizontal' | 'vertical';
    dir?: 'ltr' | 'rtl';
    lang?: string;
    inert?: boolean;
    onKeyDown?: (event: BrowserKeyEvent) => void;
    onKeyDownCapture?: (event: BrowserKeyEvent) => void;
  }

  interface ViewStyle {
    contentVisibility?: 'hidden';
    touchAction?: 'none';
    visibility?: 'visible' | 'hidden';
  }
}
