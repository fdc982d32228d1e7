import { useInfiniteQuery } from '@tanstack/react-query';
import { getCustomerProjectsQuery } from '../../../shared/queries/projects';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { useProjectText } from '../locales';
import { ProjectListCard } from './ProjectListCard';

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
        <ProjectListCard key={project.id} project={project} />
      ))}
    </>
  );
}
