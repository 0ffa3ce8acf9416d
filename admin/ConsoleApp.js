import { ErrorBoundary } from 'react-error-boundary';
import { useConsoleSession } from './api/session';
import IdleGuard from './components/IdleGuard';
import Sidebar from './components/Sidebar';
import { Button, EmptyState, Toast } from './components/ui';
import { useLocationHash } from './hooks/useLocationHash';
import AuditLogPage from './pages/audit/AuditLogPage';
import AuthPage from './pages/auth/AuthPage';
import CareTeamsPage from './pages/careTeams/CareTeamsPage';
import InvitesPage from './pages/invites/InvitesPage';
import StaffPage from './pages/staff/StaffPage';
import TicketsPage from './pages/tickets/TicketsPage';

const SECTIONS = [
  { hash: '#tickets', title: 'Tickets', icon: 'lifebuoy', Page: TicketsPage },
  { hash: '#care-teams', title: 'Care teams', icon: 'account-heart-outline', Page: CareTeamsPage },
  { hash: '#staff', title: 'Staff', icon: 'badge-account-outline', Page: StaffPage },
  { hash: '#invites', title: 'Invites', icon: 'email-plus-outline', Page: InvitesPage },
  { hash: '#audit-log', title: 'Audit log', icon: 'shield-search', Page: AuditLogPage },
];

const renderCrash = ({ resetErrorBoundary }) => (
  <EmptyState icon="alert-circle-outline" tone="danger" title="Something went wrong">
    <Button label="Retry" onClick={resetErrorBoundary} />
  </EmptyState>
);

const ConsoleApp = () => {
  const { isRestored, agent } = useConsoleSession();
  const hash = useLocationHash();
  if (!isRestored) return <div className="splash spinner" role="status" aria-label="Loading" />;
  if (!agent) return <AuthPage />;

  const section = SECTIONS.find(candidate => candidate.hash === hash) ?? SECTIONS[0];
  return (
    <div className="console">
      <Sidebar sections={SECTIONS} currentSection={section} />
      <ErrorBoundary key={section.hash} fallbackRender={renderCrash}>
        <section.Page />
      </ErrorBoundary>
      <IdleGuard />
      <Toast />
    </div>
  );
};

export default ConsoleApp;
