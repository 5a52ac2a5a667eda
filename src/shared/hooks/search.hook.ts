import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

export interface Search {
  isOpen: boolean;
  /** Empty while the search is closed. */
  text: string;
  setText(text: string): void;
  toggle(): void;
}

/** The state of a `Screen`'s collapsible search. Android's back button closes it. */
export function useSearch(): Search {
  const [text, setText] = useState<string | null>(null);
  const isOpen = text !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isOpen) {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setText(null);
          return true;
        },
      );
      return () => subscription.remove();
    }, [isOpen]),
  );

  return {
    isOpen,
    text: text ?? '',
    setText,
    toggle: () => setText(isOpen ? null : ''),
  };
}
