import { useHasLargeText } from '../../hooks/useAccessibility';
import { Icon } from './Icon';
import { Across, Down } from './Layout';
import { Text } from './Text';

export function Fact({ icon, title, detail }) {
  return (
    <Across>
      {!useHasLargeText() && <Icon name={icon} />}
      <Down fills>
        <Text kind="strong" selectable>
          {title}
        </Text>
        {detail ? (
          <Text kind="secondary" selectable>
            {detail}
          </Text>
        ) : null}
      </Down>
    </Across>
  );
}
