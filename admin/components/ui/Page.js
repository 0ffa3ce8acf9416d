const Page = ({ title, description, action, children }) => (
  <main className="page">
    <header className="page-header">
      <div>
        <h1>{title}</h1>
        <p className="muted">{description}</p>
      </div>
      {action}
    </header>
    {children}
  </main>
);

export default Page;
