import { screen } from '@testing-library/react-native';
import { type Member } from './api';
import { createApprovedJob, signContract } from './contracts';
import { pressText } from './interactions';
import { openProject } from './projects';
import { renderApp } from './renderApp';

export async function openLedger(member: Member, projectName: string) {
  const app = await renderApp({ member });
  await openProject(projectName);
  await pressText('Contract amount');
  await screen.findByText('Contract and payments');
  return app;
}

export async function openSignedLedger() {
  const { admin, project } = await createApprovedJob();
  await signContract(admin, project.id);
  return { admin, project, ...(await openLedger(admin, project.name)) };
}
