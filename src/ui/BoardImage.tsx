import { Image, StyleSheet } from 'react-native';
import boardImage from '../../assets/scene/board.webp';

export const BOARD_ASPECT_RATIO = 10 / 7;

/** A wooden serving board, behind the content of a parent that centres its children. */
export function BoardImage({ width }: { width: number }) {
  return (
    <Image
      source={boardImage}
      fadeDuration={0}
      style={[styles.board, { width, height: width / BOARD_ASPECT_RATIO }]}
    />
  );
}

const styles = StyleSheet.create({
  board: { position: 'absolute' },
});
