console.log(`
  Browser preview   http://localhost:8082 (add ?demo=1 for a demo journal)
  Mail inbox        http://127.0.0.1:1080 (sign-in codes arrive here)
  Server            http://127.0.0.1:8000/health
  Metro             http://localhost:8081 (for a development build on a phone)
`);
