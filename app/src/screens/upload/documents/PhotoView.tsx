import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { radii } from '../../../constants/tokens.ts';
import {
  DocumentSkeleton,
  UndisplayableDocument,
  useMaxDocumentHeight,
  type DocumentViewProps,
} from './DocumentStates.tsx';
import { useDocumentUri } from './useDocumentUri.ts';

const ZOOM_FACTOR = 1.5;
const MAX_ZOOM_STEP = 4;

/** An image at the width of its container, with zoom buttons. `children` go beside those. */
export function PhotoView({
  bytes,
  label,
  children,
}: DocumentViewProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const uri = useDocumentUri(bytes);
  const maxHeight = useMaxDocumentHeight();
  const [aspectRatio, setAspectRatio] = useState<number | null>();
  const [frameWidth, setFrameWidth] = useState(0);
  const [zoomStep, setZoomStep] = useState(0);

  useEffect(() => {
    if (!uri) return;
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => setAspectRatio(null),
    );
  }, [uri]);

  if (uri === null || aspectRatio === null) return <UndisplayableDocument />;
  if (!uri || !aspectRatio) return <DocumentSkeleton />;
  const width = frameWidth * ZOOM_FACTOR ** zoomStep;
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Row grows gap="xs">
          {children}
        </Row>
        <IconButton
          icon={ZoomOut}
          label={t('documents.zoomOut')}
          disabled={zoomStep === 0}
          onPress={() => setZoomStep(zoomStep - 1)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('documents.zoomIn')}
          disabled={zoomStep === MAX_ZOOM_STEP}
          onPress={() => setZoomStep(zoomStep + 1)}
        />
      </Row>
      <ScrollView nestedScrollEnabled style={[styles.frame, { maxHeight }]}>
        <ScrollView
          horizontal
          onLayout={({ nativeEvent }) =>
            setFrameWidth(nativeEvent.layout.width)
          }>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            style={{ width, height: width / aspectRatio }}
          />
        </ScrollView>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.sm },
});
