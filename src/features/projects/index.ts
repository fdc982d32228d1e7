import type { Feature } from '../../shared/navigation/types';
import { ProjectAlbumScreen } from './screens/ProjectAlbumScreen';
import { ProjectConversionScreen } from './screens/ProjectConversionScreen';
import { ProjectFormScreen } from './screens/ProjectFormScreen';
import { ProjectListScreen } from './screens/ProjectListScreen';

export { CustomerProjectsSection } from './components/CustomerProjectsSection';
export { OverviewSection } from './components/OverviewSection';
export { ProjectSectionsScreen } from './screens/ProjectSectionsScreen';

export const projectsFeature: Feature = {
  tab: { name: 'projects', component: ProjectListScreen },
  screens: {
    ProjectAlbum: ProjectAlbumScreen,
    ProjectConversion: ProjectConversionScreen,
    ProjectForm: ProjectFormScreen,
  },
};
