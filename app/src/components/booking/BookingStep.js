import { Fragment } from 'react';
import { View } from 'react-native';
import { radius, space, themedSheet } from '../../constants/theme';
import { Icon, Screen, TitleBar } from '../common';

const STEPS = { city: 'location', type: 'medkit', slot: 'time', confirm: 'checkmark' };

/** A screen of the booking flow, under the row of its four steps. */
export function BookingStep({ step, title, children }) {
  const styles = useStyles();
  const reached = Object.keys(STEPS).indexOf(step);

  const header = (
    <TitleBar isPale title={title}>
      <View accessible role="img" aria-label={`Step ${reached + 1} of 4`} style={styles.steps}>
        {Object.values(STEPS).map((icon, index) => (
          <Fragment key={icon}>
            {index > 0 && <View style={[styles.link, index <= reached && styles.reached]} />}
            <View style={[styles.step, index <= reached && styles.reached]}>
              <Icon name={icon} size={16} tone={index <= reached ? 'white' : 'muted'} />
            </View>
          </Fragment>
        ))}
      </View>
    </TitleBar>
  );
  return <Screen header={header}>{children}</Screen>;
}

const useStyles = themedSheet((colors) => ({
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.tight,
    marginBottom: space.tight,
  },
  step: { padding: 7, borderRadius: radius.round, backgroundColor: colors.mutedTint },
  link: { width: 32, height: 2, backgroundColor: colors.line },
  reached: { backgroundColor: colors.brand },
}));
