import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, Text, TextInput, View } from 'react-native';

/** Executes each request that support/runCommand.js enters, and renders the result as JSON. */
export function CommandField({ commands }) {
  const handledRequestId = useRef(null);
  const [response, setResponse] = useState(null);

  function handleRequest(text) {
    if (text === '') return;
    const { id, name, argument } = JSON.parse(decodeURIComponent(text));
    // One text replacement can emit more than one change event.
    if (id === handledRequestId.current) return;
    handledRequestId.current = id;
    // While a field has focus, a scroll view consumes the next tap.
    Keyboard.dismiss();
    setResponse({ id, result: commands[name](argument) });
  }

  return (
    <View style={styles.container}>
      <TextInput
        testID="command-request"
        autoCapitalize="none"
        autoCorrect={false}
        showSoftInputOnFocus={false}
        onChangeText={handleRequest}
        style={styles.field}
      />
      {response && (
        <Text testID={`command-response-${response.id}`} style={styles.field}>
          {JSON.stringify(response)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // In the screen's margin: Detox enters text only into a visible field.
  container: { position: 'absolute', top: '50%', right: 0 },
  field: { width: 8, height: 24, padding: 0, backgroundColor: 'gray' },
});
