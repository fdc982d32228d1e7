import { useInfiniteQuery } from '@tanstack/react-query';
import { getCustomerProjectsQuery } from '../../../shared/queries/projects';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { useProjectText } from '../locales';
import { ProjectStatusCard } from './ProjectStatusCard';

/** Renders nothing for a customer without projects. */
export function CustomerProjectsSection({
  customer,
}: {
  customer: { id: string };
}) {
  const t = useProjectText();
  const { data: projects } = useInfiniteQuery(
    getCustomerProjectsQuery(customer.id),
  );
  if (!projects?.length) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('list.title')} />
      {projects.map(project => (
        <ProjectStatusCard key={project.id} project={project} />
      ))}
    </>
  );
}
