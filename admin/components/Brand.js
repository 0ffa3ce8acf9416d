import markUrl from '../../src/assets/images/mark.svg';

const Brand = () => (
  <div className="brand">
    <img src={markUrl} alt="" />
    <div>
      <strong>Mendstep</strong>
      <p className="muted small">Support console</p>
    </div>
  </div>
);

export default Brand;
