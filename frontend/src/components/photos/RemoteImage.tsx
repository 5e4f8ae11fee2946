import { useEffect, useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { BackOff } from '../../services/backOff.ts';
import { useAuth } from '../../store/auth.ts';
import { useConnection } from '../../store/connection.ts';
import { SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { Icon } from '../common/Icon.tsx';
import { Text } from '../common/Text.tsx';
import { AuthorisedImage } from './AuthorisedImage';

const NOT_LOADED = 'The photo did not load. Trying again soon.';

interface Props {
  /** `/media/{key}`. */
  path: string;
  thumb?: boolean;
  fit?: 'cover' | 'contain';
  /** The screen reader's words for the photo; empty for decoration. */
  label: string;
  style?: StyleProp<ViewStyle>;
  onLoad?: () => void;
}

export function thumbnailOf(path: string): string {
  return `${path}?size=thumb`;
}

/** A photo from our server. After a failure it tries again: at once with a new token or connection, otherwise later. */
export function RemoteImage({
  path,
  thumb,
  fit = 'cover',
  label,
  style,
  onLoad,
}: Props): ReactElement {
  const styles = useStyles();
  const accessToken = useAuth(state => state.signIn?.accessToken);
  const connection = useConnection(state => state.status);
  const [failedUnder, setFailedUnder] = useState<string>();
  const source = thumb ? thumbnailOf(path) : path;
  const conditions = `${source} ${accessToken} ${connection}`;
  const hasFailed = failedUnder === conditions;
  const isFullSize = fit === 'contain';
  const [backOff] = useState(() => new BackOff(2000, 60_000));
  useEffect(() => () => backOff.reset(), [backOff]);

  function fail(): void {
    setFailedUnder(conditions);
    if (useConnection.getState().status === 'online') {
      backOff.schedule(() => setFailedUnder(undefined));
    }
  }
  return (
    <View
      {...(label && {
        accessible: true,
        role: 'img',
        'aria-label': hasFailed ? `${label}. ${NOT_LOADED}` : label,
      })}
      style={[styles.frame, isFullSize ? styles.fullSize : styles.waiting, style]}
    >
      {hasFailed ? (
        <>
          <Icon
            name="image-off-outline"
            size="header"
            color={isFullSize ? 'onPicture' : undefined}
          />
          {isFullSize && (
            <Text variant="caption" color="onPicture" centred>
              {NOT_LOADED}
            </Text>
          )}
        </>
      ) : (
        <AuthorisedImage
          key={source}
          path={source}
          fit={fit}
          onError={fail}
          onLoad={() => {
            setFailedUnder(undefined);
            onLoad?.();
          }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  fullSize: { gap: SPACE.sm },
  waiting: { backgroundColor: colors.neutralTint },
}));
