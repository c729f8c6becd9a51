import {
  KeyboardAvoidingView as NativeKeyboardAvoidingView,
  Platform,
  type ViewProps,
} from 'react-native';

/** On Android the navigation library already shrinks each screen for the keyboard. */
export function KeyboardAvoidingView(viewProps: ViewProps) {
  return (
    <NativeKeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'ios'} {...viewProps} />
  );
}
