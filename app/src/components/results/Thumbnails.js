import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { fixed, radius, space } from '../../constants/theme';
import { useImage } from '../../hooks/useAttachments';
import { imagesOf } from '../../utils/results';
import { Icon, Touchable } from '../common';

function Thumbnail({ result, image, onPress }) {
  const { data: source, isPending, isError } = useImage(result, image);
  return (
    <Touchable
      aria-label={`Image: ${image.title}${isError ? ', not loaded' : ''}`}
      onPress={onPress}
      style={styles.thumbnail}
    >
      {source && (
        <Image aria-hidden source={source} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
      {isPending && <ActivityIndicator aria-hidden color={fixed.white} />}
      {isError && <Icon name="cloud-download-outline" tone="white" />}
    </Touchable>
  );
}

export function Thumbnails({ result }) {
  const navigation = useNavigation();
  const images = imagesOf(result);

  return (
    images.length > 0 && (
      <View style={styles.grid}>
        {images.map((image, index) => (
          <View
            key={image.id}
            style={[styles.cell, { width: images.length < 3 ? '50%' : '33.33%' }]}
          >
            <Thumbnail
              result={result}
              image={image}
              onPress={() => navigation.navigate('Images', { id: result.id, index })}
            />
          </View>
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.tight },
  cell: { padding: space.tight },
  thumbnail: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: fixed.black,
  },
});
