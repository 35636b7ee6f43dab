import FullscreenCreativeView from './FullscreenCreativeView';
import { useFullscreenCreative } from './useFullscreenCreative';

/** Covers the screen that mounts it with a video, whenever the ad schedule allows one. */
const FullscreenAd = () => {
  const [creative, closeAd] = useFullscreenCreative();
  return (
    creative && <FullscreenCreativeView creative={creative} onClose={closeAd} />
  );
};

export default FullscreenAd;
