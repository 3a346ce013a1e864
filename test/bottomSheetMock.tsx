/**
 * The library's own mock renders every sheet in place, open or not. This one follows `present` and
 * `dismiss`, without an animation, and renders beside the provider's children as the library does.
 */
import { createContext, use, useId, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

const SetContentsContext = createContext(null);

export function BottomSheetModalProvider({ children }) {
  const [contentsById, setContentsById] = useState({});
  return (
    <SetContentsContext value={setContentsById}>
      {children}
      {Object.entries(contentsById).map(
        ([id, content]) => content && <View key={id}>{content}</View>,
      )}
    </SetContentsContext>
  );
}

export function BottomSheetModal({ ref, onAnimate, onDismiss, children }) {
  const id = useId();
  const setContentsById = use(SetContentsContext);
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present() {
      setIsPresented(true);
      onAnimate();
    },
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));

  useLayoutEffect(() => {
    if (!isPresented) return undefined;
    setContentsById((contents) => ({ ...contents, [id]: children }));
    return () => setContentsById((contents) => ({ ...contents, [id]: null }));
  }, [id, isPresented, children, setContentsById]);

  return null;
}
