import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import Cropper, { type Area } from 'react-easy-crop';
import { useColorScheme } from 'react-native';
import { BrowserBack } from '../../../src/components/Navigation/BrowserBack';
import { i18n } from '../../../src/locales/i18n';
import type { PhotoFrame } from '../../../src/services/Photos';
import { darkTheme, fonts, lightTheme, radius, size, space, type Theme } from '../../../src/theme';
import './CropDialog.css';

const MAX_ZOOM = 4;
const POINTS_PER_KEY_PRESS = 10;

interface Props {
  photoUri: string;
  frame: PhotoFrame;
  /** The chosen area in the photo's pixels, or null for a cancel. */
  onClose(area: Area | null): void;
}

const themeVariables = (theme: Theme): CSSProperties & Record<`--${string}`, string> => ({
  colorScheme: theme.isDark ? 'dark' : 'light',
  '--scrim': theme.scrim,
  '--card': theme.card,
  '--raised': theme.raised,
  '--border': theme.border,
  '--text': theme.text,
  '--secondary': theme.secondary,
  '--accent': theme.accent,
  '--button': theme.button,
  '--on-button': theme.onButton,
  '--font-medium': fonts.medium,
  '--font-bold': fonts.bold,
  '--font-extra-bold': fonts.extraBold,
  '--card-radius': `${radius.card}px`,
  '--pill-radius': `${radius.pill}px`,
  '--gutter': `${space.gutter}px`,
  '--gap': `${space.gap}px`,
  '--target': `${size.target}px`,
});

/** A native dialog, which holds the focus and gives it back. */
export function CropDialog({ photoUri, frame, onClose }: Props): ReactElement {
  const theme = useColorScheme() === 'light' ? lightTheme : darkTheme;
  const dialog = useRef<HTMLDialogElement>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [position, setPosition] = useState({ x: 0, y: 0 });
  const [zoom, setZoom] = useState(1);
  const [area, setArea] = useState<Area | null>(null);

  useEffect(() => {
    dialog.current?.showModal();
    // The cropper measures itself as it mounts, and a closed dialog has no size.
    setIsOpen(true);
  }, []);

  return (
    <dialog
      ref={dialog}
      className="crop-dialog"
      style={themeVariables(theme)}
      aria-labelledby="crop-title"
      aria-describedby="crop-hint"
      onClose={event => onClose(event.currentTarget.returnValue === 'accept' ? area : null)}
    >
      <BrowserBack onBack={() => dialog.current?.close()} />
      <header>
        <h2 id="crop-title">{i18n.t('cropper.title')}</h2>
        <p id="crop-hint">{i18n.t('cropper.hint')}</p>
      </header>
      <div className="crop-photo">
        {isOpen && (
          <Cropper
            image={photoUri}
            aspect={frame.width / frame.height}
            cropShape={frame.isFace ? 'round' : 'rect'}
            objectFit="cover"
            showGrid={false}
            crop={position}
            zoom={zoom}
            maxZoom={MAX_ZOOM}
            keyboardStep={POINTS_PER_KEY_PRESS}
            cropperProps={{ role: 'application', 'aria-label': i18n.t('cropper.area') }}
            onCropChange={setPosition}
            onZoomChange={setZoom}
            onCropAreaChange={(_percentages, pixels) => setArea(pixels)}
          />
        )}
      </div>
      <label>
        {i18n.t('cropper.zoom')}
        <input
          type="range"
          min={1}
          max={MAX_ZOOM}
          step={0.05}
          value={zoom}
          onChange={event => setZoom(event.currentTarget.valueAsNumber)}
        />
      </label>
      <form method="dialog">
        <button data-testid="crop-cancel">{i18n.t('common.cancel')}</button>
        <button data-testid="confirm" value="accept" disabled={!area}>
          {i18n.t('cropper.accept')}
        </button>
      </form>
    </dialog>
  );
}
