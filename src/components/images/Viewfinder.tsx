import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CORNERS_PATH =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

interface ViewfinderProps {
  color: string;
}

/** Four corners that show where to hold a code. They shrink to fit the available height. */
export function Viewfinder({ color }: ViewfinderProps) {
  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          style={StyleSheet.absoluteFill}
        >
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={color}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  frame: { flex: 1, maxHeight: 240 },
});
