import { Foot, Loaded, Screen, Stepper, Text } from '../../components/common';
import { ZoomableImage } from '../../components/results/ZoomableImage';
import { WITHDRAWN_RESULT } from '../../constants/wording';
import { useImage } from '../../hooks/useAttachments';
import { useResult } from '../../hooks/useResults';
import { shortDate } from '../../utils/dates';
import { imagesOf } from '../../utils/results';
import { dotted } from '../../utils/words';

function Gallery({ result, index, onShow }) {
  const images = imagesOf(result);
  const image = images[index];
  const step = (by) => images[index + by] && onShow(index + by);

  return (
    <>
      <Loaded query={useImage(result, image)}>
        {(source) => (
          <ZoomableImage key={image.id} source={source} label={image.title} onStep={step} />
        )}
      </Loaded>
      <Foot>
        <Text kind="secondary" isCentred>
          {dotted(image.title, shortDate(result.takenAt, result.timezone))}
        </Text>
        {images.length > 1 && (
          <Stepper noun="image" index={index} count={images.length} onStep={step} />
        )}
      </Foot>
    </>
  );
}

export function ImagesScreen({ navigation, route }) {
  const { id, index } = route.params;
  const query = useResult(id);
  const wasRemoved = query.data && !imagesOf(query.data)[index];

  return (
    <Screen title="Images">
      <Loaded
        query={wasRemoved ? { error: { code: 'not_found' } } : query}
        gone={wasRemoved ? 'A correction removed this image' : WITHDRAWN_RESULT}
      >
        {(result) => (
          <Gallery
            result={result}
            index={index}
            onShow={(shown) => navigation.setParams({ index: shown })}
          />
        )}
      </Loaded>
    </Screen>
  );
}
