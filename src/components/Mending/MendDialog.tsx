import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, RoundButton } from '../Controls/Button';
import { layout } from '../Layout/layout';
import { Dialog, Popup } from '../Overlays/Dialog';
import { Type } from '../Text/Type';

interface Props {
  title: string;
  saveLabel: string;
  hasChanges: boolean;
  onSave(): void;
  onClose(): void;
  children: ReactNode;
}

/** The frame of Edit and Add a walk. A stray tap beside it, or Back, asks before it loses anything. */
export function MendDialog(props: Props): ReactElement {
  const { title, saveLabel, hasChanges, onSave, onClose, children } = props;
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Popup
        label={title}
        onClose={hasChanges ? () => setAsking(true) : onClose}
        footer={<Button label={saveLabel} testID="confirm" onPress={onSave} />}
      >
        <View style={[layout.row, styles.top]}>
          <Type variant="title" role="heading" style={layout.fill}>
            {title}
          </Type>
          <RoundButton icon="close" label={t('common.cancel')} testID="cancel" onPress={onClose} />
        </View>
        {children}
      </Popup>
      {isAsking && (
        <Dialog
          title={t('mending.leave.title')}
          message={t('mending.leave.message')}
          confirm={{ label: t('mending.leave.confirm'), kind: 'danger', onPress: onClose }}
          cancelLabel={t('mending.leave.stay')}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ top: { marginVertical: -8, marginRight: -12 } });
