import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Text } from '../../components/common/Text.tsx';
import { inviteLinks } from '../../config/links.ts';
import { perform } from '../../hooks/useAction.ts';
import { copyText, shareText } from '../../device/sharing';
import { showToast } from '../../store/overlays.ts';

export function InviteCard({ title, code }: { title: string; code: string }): ReactElement {
  async function share(): Promise<void> {
    const { web, phone } = inviteLinks(code);
    const invitation = `Join "${title}" on Weight Loss Community with code ${code}.\nIn the app: ${phone}\nIn a browser: ${web}`;
    if ((await shareText(invitation)) === 'copied') {
      showToast('Invitation copied. Paste it to a friend.');
    }
  }
  return (
    <Card>
      <Row>
        <Column gap="none" grow>
          <Text variant="caption">Invite code</Text>
          <Text selectable variant="figure" color="accent" style={styles.code}>
            {code}
          </Text>
        </Column>
        <IconButton
          filled
          icon="content-copy"
          label="Copy code"
          onPress={() => perform(() => copyText(code), { done: 'Code copied.' })}
        />
        <IconButton
          filled
          icon="share-variant-outline"
          label="Share invitation"
          onPress={() => perform(share)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
