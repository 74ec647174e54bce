:root {
  color-scheme: light dark;
  --header: #233e55;
  --primary: #233e55;
  --on-primary: #fff;
  --background: #f5f7fa;
  --card: #fff;
  --border: #e5e7eb;
  --tint: #ecf1f7;
  --text: #111827;
  --text-secondary: #595a5c;
}
.pending {
  --status: #8a5a00;
  --status-fill: #fff4d6;
}
.waiting {
  --status: #a8480b;
  --status-fill: #ffeddf;
}
.in_transit {
  --status: #145da0;
  --status-fill: #e3eefc;
}
.arrived {
  --status: #0b6b72;
  --status-fill: #ddf4f4;
}
.assigned {
  --status: #5b3fb5;
  --status-fill: #ede8fc;
}
.out_for_delivery {
  --status: #9c2a78;
  --status-fill: #fbe6f4;
}
.delivered {
  --status: #15702f;
  --status-fill: #e2f6e8;
}
.cancelled {
  --status: #565f6b;
  --status-fill: #eceef1;
}
.returned {
  --status: #b4232b;
  --status-fill: #fce5e6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #1b3043;
    --primary: #9cc4ea;
    --on-primary: #0e1720;
    --background: #0e1720;
    --card: #17232f;
    --border: #263646;
    --tint: #203141;
    --text: #eef3f8;
    --text-secondary: #a3b2c1;
  }
  .card {
    --status-fill: var(--tint);
  }
  .pending {
    --status: #f2c14e;
  }
  .waiting {
    --status: #ffa366;
  }
  .in_transit {
    --status: #7db8f5;
  }
  .arrived {
    --status: #5fd0d6;
  }
  .assigned {
    --status: #b7a3fa;
  }
  .out_for_delivery {
    --status: #f29ad6;
  }
  .delivered {
    --status: #6fd68f;
  }
  .cancelled {
    --status: #aeb8c4;
  }
  .returned {
    --status: #ff9095;
  }
}
