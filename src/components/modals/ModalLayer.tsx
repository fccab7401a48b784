import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { Modal, View } from 'react-native';

interface Layer extends PropsWithChildren {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
}

type LayersById = ReadonlyMap<string, Layer>;
type LayersSetter = Dispatch<SetStateAction<LayersById>>;

const NestedLayersContext = createContext<LayersSetter | null>(null);

function RootLayer({ layer, isVisible }: { layer: Layer; isVisible: boolean }) {
  const [nestedLayers, setNestedLayers] = useState<LayersById>(new Map());
  const topLayer = [...nestedLayers.values()].at(-1) ?? layer;

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={topLayer.onRequestClose}
    >
      <NestedLayersContext value={setNestedLayers}>
        {[['root', layer] as const, ...nestedLayers].map(([id, currentLayer]) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={currentLayer !== topLayer}
            onAccessibilityEscape={currentLayer.onRequestClose}
            className="absolute inset-0"
          >
            {currentLayer.children}
          </View>
        ))}
      </NestedLayersContext>
    </Modal>
  );
}

function NestedLayer({ layer, setLayers }: { layer: Layer; setLayers: LayersSetter }) {
  const id = useId();
  useLayoutEffect(
    () => setLayers((layers) => new Map(layers).set(id, layer)),
    [setLayers, id, layer],
  );
  useLayoutEffect(
    () => () => setLayers((layers) => new Map([...layers].filter(([layerId]) => layerId !== id))),
    [setLayers, id],
  );
  return null;
}

/**
 * Covers the screen while mounted. A layer inside another shares its native modal, because iOS
 * leaves the outer modal on screen, blocking all input, when two are dismissed together.
 */
export function ModalLayer({ isVisible = true, ...layer }: Layer & { isVisible?: boolean }) {
  const setLayers = useContext(NestedLayersContext);
  return setLayers ? (
    <NestedLayer layer={layer} setLayers={setLayers} />
  ) : (
    <RootLayer layer={layer} isVisible={isVisible} />
  );
}
