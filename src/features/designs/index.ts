import type { Feature } from '../../shared/navigation/types';
import { DesignDetailScreen } from './screens/DesignDetailScreen';
import { DesignFormScreen } from './screens/DesignFormScreen';

export { DesignsSection } from './components/DesignsSection';

export const designsFeature: Feature = {
  screens: { DesignDetail: DesignDetailScreen, DesignForm: DesignFormScreen },
};
