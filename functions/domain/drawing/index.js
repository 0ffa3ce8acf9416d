/** Returns a 4:3 SVG document. Takes (drawingId, { progress, language }). */
export const renderDrawingSvg = () =>
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300"><path d="M0 0H400V300H0Z" fill="#E8F7FA"/></svg>';
