import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useActions } from '../../contexts/StoreContext';
import { useColors } from '../../contexts/ThemeContext';
import { useSetting } from '../../hooks/useRecords';
import { radius, size } from '../../theme';
import { Tappable, type TappableProps } from '../Controls/Tappable';
import { layout } from '../Layout/layout';
import { PhotoDialog } from '../Profile/PhotoDialog';
import { Icon, type IconName } from '../Text/Icon';
import { Type, useFontSize } from '../Text/Type';
import type { Backdrop } from './cardGrid';

const SHAPES = [
  ['square', 'crop-square'],
  ['story', 'cellphone'],
] as const;

const BACKDROPS = [
  ['landscape', 'image-filter-hdr'],
  ['plain', 'square-rounded'],
  ['photo', 'camera-outline'],
] as const;

/** As tall as a story, so that a square crop stays sharp if the shape is changed afterwards. */
const PHOTO_FRAMES = {
  square: { width: 1920, height: 1920, isFace: false },
  story: { width: 1080, height: 1920, isFace: false },
};

/** The width of an average option, in sizes of its label. */
const OPTION_EM = 3.6;

interface OptionProps extends TappableProps {
  icon: IconName;
  label: string;
  isOn: boolean;
}

function Option({ icon, label, isOn, ...rest }: OptionProps): ReactElement {
  const { track, accent } = useColors();
  const look = isOn && { backgroundColor: track, borderColor: accent };
  return (
    <Tappable
      role="radio"
      aria-checked={isOn}
      style={[layout.centre, styles.option, look]}
      {...rest}
    >
      <Icon name={icon} color={isOn ? 'accent' : 'secondary'} />
      <Type variant="strong" size={useFontSize('label')} color={isOn ? 'text' : 'secondary'}>
        {label}
      </Type>
    </Tappable>
  );
}

/** Left to measure itself, a group would claim a whole line on a phone. */
function useGroupStyle(options: number): StyleProp<ViewStyle> {
  const flexBasis = options * Math.max(size.target, OPTION_EM * useFontSize('label'));
  return [styles.group, { backgroundColor: useColors().raised, flexBasis, flexGrow: options }];
}

function Group({ label, children }: { label: string; children: ReactNode[] }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={useGroupStyle(children.length)}>
      {children}
    </View>
  );
}

interface Props {
  backdrop: Backdrop['kind'];
  /** The photo is no setting: it lasts only as long as the screen. */
  onPhoto(jpegBase64: string | null): void;
}

/** The shape, the backdrop and the byline, in one row that leaves the room to the card. */
export function CardOptions({ backdrop, onPhoto }: Props): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const [shape, showsProfile] = [useSetting('cardShape'), useSetting('cardShowsProfile')];
  const [isChoosingPhoto, setChoosingPhoto] = useState(false);

  function chooseBackdrop(kind: Backdrop['kind']): void {
    if (kind === 'photo') return setChoosingPhoto(true);
    onPhoto(null);
    void updateSettings({ cardBackdrop: kind });
  }

  return (
    <View style={styles.bar}>
      <Group label={t('share.chooseShape')}>
        {SHAPES.map(([cardShape, icon]) => (
          <Option
            key={cardShape}
            icon={icon}
            label={t(`share.shapes.${cardShape}`)}
            isOn={cardShape === shape}
            testID={`card-${cardShape}`}
            onPress={() => updateSettings({ cardShape })}
          />
        ))}
      </Group>
      <Group label={t('share.chooseBackdrop')}>
        {BACKDROPS.map(([kind, icon]) => (
          <Option
            key={kind}
            icon={icon}
            label={t(`share.backdrops.${kind}`)}
            isOn={kind === backdrop}
            testID={`card-${kind}`}
            onPress={() => chooseBackdrop(kind)}
          />
        ))}
      </Group>
      <View style={useGroupStyle(1)}>
        <Option
          role="switch"
          icon="account-circle-outline"
          label={t('share.name')}
          aria-label={t('share.showProfile')}
          isOn={showsProfile}
          testID="card-profile-switch"
          onPress={() => updateSettings({ cardShowsProfile: !showsProfile })}
        />
      </View>
      <PhotoDialog
        isOpen={isChoosingPhoto}
        title={t('share.photo.title')}
        message={t('share.photo.message')}
        frame={PHOTO_FRAMES[shape]}
        onPicked={onPhoto}
        onClose={() => setChoosingPhoto(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  group: { flexDirection: 'row', borderRadius: radius.pill },
  option: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.target + 4,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
