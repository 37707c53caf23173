// Registers one second after the first render, so that precaching does not compete with startup.
new MutationObserver((mutations, observer) => {
  observer.disconnect();
  setTimeout(() => navigator.serviceWorker?.register('/service-worker.js').catch(console.error), 1000);
}).observe(document.getElementById('root'), { childList: true });
