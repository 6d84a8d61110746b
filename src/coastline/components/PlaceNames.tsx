import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { PlaceLabel } from '../placeLabels';
import { AnchoredView } from './AnchoredView';
import { PlaceName } from './PlaceName';

/** The names of seas, regions, islands and towns on an interactive chart. */
export function PlaceNames({ labels }: { readonly labels: readonly PlaceLabel[] }): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      {labels.map((label) => (
        <AnchoredView key={`${label.text} ${label.point.x}`} point={label.point} size={label.size}>
          <Svg {...label.size}>
            <PlaceName
              label={label}
              centre={{ x: label.size.width / 2, y: label.size.height / 2 }}
            />
          </Svg>
        </AnchoredView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
