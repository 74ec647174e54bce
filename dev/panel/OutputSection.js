import { useDevice } from '../device';

/** What left the app: opened links, shared files and printed paper, newest first. */
export default function OutputSection() {
  const { openedUrls, sharedFiles, printedImages } = useDevice();
  return (
    <section>
      <h2>Output</h2>
      {openedUrls.length > 0 && (
        <p>Opened {decodeURIComponent(openedUrls.at(-1))}</p>
      )}
      {sharedFiles.map(({ fileName, text }, index) => (
        <a
          key={index}
          download={fileName}
          href={`data:text/csv;charset=utf-8,${encodeURIComponent(text)}`}
        >
          {fileName}
        </a>
      ))}
      {printedImages.length === 0 && <p>Nothing printed yet.</p>}
      {printedImages
        .map(({ paperMm, imageBase64 }, index) => (
          <img
            key={index}
            alt={`Printout ${index + 1} on ${paperMm} mm paper`}
            src={`data:image/png;base64,${imageBase64}`}
          />
        ))
        .reverse()}
    </section>
  );
}
